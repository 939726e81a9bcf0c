import { space } from '@coursemate/design';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { observer } from 'mobx-react-lite';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { MoreToCome } from '../../components/list';
import { NotReady } from '../../components/not-ready';
import { tickingNow } from '../../components/ticking-now';
import { dayName, isSameDay } from '../../components/time';
import type { ConversationModel, MessageRow } from '../../stores/app';
import { EmptyState } from '../../ui/empty-state';
import { ScrollBody } from '../../ui/frame';
import { MessageCircle } from '../../ui/glyphs';
import { ListCell } from '../../ui/list-cell';
import { Bubble } from './bubble';

/** Opens at the newest message, follows arrivals from near there, and holds still for history. */
const LIKE_A_CHAT = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.25,
  animateAutoScrollToBottom: false,
};

export const Messages = observer(function Messages({
  conversation,
}: {
  conversation: ConversationModel;
}) {
  const { rows, status, hasOlder, loadingOlder, olderError } = conversation;
  const list = useRef<FlashListRef<MessageRow>>(null);
  const now = tickingNow();

  const newest = rows.at(-1);
  const justWritten = newest?.state === 'sending' ? newest.key : undefined;
  useEffect(() => {
    if (justWritten) list.current?.scrollToEnd({ animated: false });
  }, [justWritten]);

  if (status !== 'ready') return <NotReady source={conversation} />;
  if (rows.length === 0) {
    return (
      <ScrollBody flush>
        <EmptyState
          glyph={MessageCircle}
          title="No messages yet"
          message="Say hello, or ask about the next class."
        />
      </ScrollBody>
    );
  }

  const loadOlder = () => void conversation.loadOlder();
  return (
    <FlashList
      ref={list}
      role="log"
      aria-label="Messages"
      tabIndex={0}
      data={rows}
      CellRendererComponent={ListCell}
      keyExtractor={(row) => row.key}
      maintainVisibleContentPosition={LIKE_A_CHAT}
      keyboardShouldPersistTaps="handled"
      onStartReached={loadOlder}
      onStartReachedThreshold={1}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <MoreToCome busy={loadingOlder} error={olderError} onRetry={loadOlder} />
      }
      renderItem={({ item, index }) => {
        const before = rows[index - 1];
        const startsDay = before ? !isSameDay(before.sentAt, item.sentAt) : !hasOlder;
        return (
          <Bubble
            conversation={conversation}
            row={item}
            day={startsDay ? dayName(item.sentAt, now) : undefined}
            startsRun={startsDay || before?.mine !== item.mine}
          />
        );
      }}
    />
  );
});

const styles = StyleSheet.create({ content: { paddingBottom: space.md } });
