import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { FlatList } from 'react-native';
import type { ChatTurn } from '@shopbell/shared/api/consultation';
import { Spinner } from '../../components/Spinner';
import type { ArrivingTurn } from '../../hooks/consultation/useConversation';
import { Turn } from './Turn';

interface Props {
  history: UseInfiniteQueryResult<ChatTurn[]>;
  arriving?: ArrivingTurn;
}

/** The list is upside down, so that it rests on the newest turn and grows away from the keyboard. */
export function ChatThread({ history, arriving }: Props) {
  const list = useRef<FlatList<ChatTurn>>(null);
  const asked = arriving?.question;
  useEffect(() => {
    if (asked) list.current?.scrollToOffset({ offset: 0 });
  }, [asked]);

  return (
    <FlatList
      ref={list}
      inverted
      data={history.data}
      renderItem={({ item }) => <Turn {...item} />}
      ListHeaderComponent={arriving && <Turn {...arriving} />}
      ListFooterComponent={history.isFetchingNextPage ? <Spinner /> : undefined}
      onEndReached={() => void (history.hasNextPage && history.fetchNextPage())}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, justifyContent: 'flex-end' }}
    />
  );
}
