import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Home } from '@shopbell/shared/api/home';
import type { QueueScope } from '@shopbell/shared/api/reviews';
import { CapsuleButton } from '../../components/CapsuleButton';
import { Card } from '../../components/Card';
import { Footnote } from '../../components/charts/Footnote';
import { Panel } from '../../components/charts/Panel';
import { Meter } from '../../components/Meter';
import { Notice } from '../../components/Notice';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';

type Inbox = NonNullable<Home['inbox']>;

export function WaitingReviews({ inbox, hasReviews }: { inbox: Inbox; hasReviews: boolean }) {
  const { t } = useTranslation();
  const { importing, waiting, olderBacklog } = inbox;
  if (importing || waiting > 0) {
    return (
      <>
        {waiting > 0 && <WaitingCard {...inbox} />}
        {importing && <ImportCard {...importing} />}
      </>
    );
  }
  if (!hasReviews) return null;
  if (olderBacklog === 0) {
    return <Notice mood="positive" icon={CircleCheck} message={t('home.inbox.allAnswered')} />;
  }
  return (
    <Notice
      mood="brand"
      icon={CircleCheck}
      title={t('home.inbox.noneWaiting')}
      message={t('home.inbox.older', { count: olderBacklog })}
    >
      <AnswerButton scope="olderBacklog" label={t('home.inbox.answerOlder')} />
    </Notice>
  );
}

function WaitingCard({ waiting, draftsReady }: Inbox) {
  const { t } = useTranslation();
  return (
    <Card ground="brand" className="flex-row flex-wrap items-center justify-between gap-2.5">
      <View className="shrink grow-[100]">
        <Text variant="section" tone="inverse">
          {t('home.inbox.waiting', { count: waiting })}
        </Text>
        {draftsReady > 0 && (
          <Text variant="small" tone="inverse">
            {t('home.inbox.draftsReady', { count: draftsReady })}
          </Text>
        )}
      </View>
      <View className="grow">
        <AnswerButton scope="waiting" label={t('home.inbox.answer')} />
      </View>
    </Card>
  );
}

function AnswerButton({ scope, label }: { scope: QueueScope; label: string }) {
  const navigation = useNavigation();
  const answer = () => navigation.navigate('Reply', { scope });
  return <CapsuleButton label={label} variant="accent" size="small" onPress={answer} />;
}

function ImportCard({ imported, total }: NonNullable<Inbox['importing']>) {
  const { t } = useTranslation();
  const title = t('home.importing.title');
  return (
    <Panel title={title} aside={<Spinner />}>
      <Meter label={title} share={total ? imported / total : 0} />
      <Footnote>
        {total ? t('home.importing.progress', { imported, total }) : t('home.importing.starting')}
      </Footnote>
    </Panel>
  );
}
