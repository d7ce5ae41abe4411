import Megaphone from 'lucide-react-native/icons/megaphone';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { postFilters, type PostFilter } from '@shopbell/shared/api/posts';
import { CapsuleButton } from '../../components/CapsuleButton';
import { ChipBar } from '../../components/ChipBar';
import { Placard } from '../../components/Placard';
import { usePostList } from '../../hooks/posts/usePosts';
import type { RoutedProps } from '../../navigation/types';
import { PagedList } from '../common/PagedList';
import { Screen } from '../common/Screen';
import { PostRow } from './PostRow';

export function PostsScreen({ navigation }: RoutedProps<'Posts'>) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<PostFilter>('all');
  const { query, refreshFromGoogle } = usePostList(filter);
  const options = postFilters.map(value => ({ value, label: t(`posts.filters.${value}`) }));

  function write() {
    setFilter('all');
    navigation.navigate('Post');
  }

  return (
    <Screen
      title={t('common.tabs.Posts')}
      actions={<CapsuleButton size="small" icon={Plus} label={t('posts.add')} onPress={write} />}
      header={
        <ChipBar
          label={t('posts.filterLabel')}
          options={options}
          value={filter}
          onChange={setFilter}
        />
      }
    >
      <PagedList
        query={query}
        onRefresh={refreshFromGoogle}
        row={post => (
          <PostRow post={post} onPress={() => navigation.navigate('Post', { postId: post.id })} />
        )}
        empty={
          filter === 'all' ? (
            <Placard
              icon={Megaphone}
              title={t('posts.empty.title')}
              message={t('posts.empty.message')}
            >
              <CapsuleButton label={t('posts.empty.action')} onPress={write} />
            </Placard>
          ) : (
            <Placard icon={Megaphone} mood="neutral" title={t('posts.empty.filtered')}>
              <CapsuleButton
                variant="secondary"
                label={t('posts.empty.showAll')}
                onPress={() => setFilter('all')}
              />
            </Placard>
          )
        }
      />
    </Screen>
  );
}
