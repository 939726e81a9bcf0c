import { size } from '@coursemate/design';
import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount, useApp } from '../../components/app-context';
import type { ScreenProps } from '../../components/routes';
import { Screen } from '../../components/screen';
import { useCommand } from '../../components/use-command';
import { Button, IconButton } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { FieldError } from '../../ui/field-error';
import { Footer, ScrollBody } from '../../ui/frame';
import { Trash } from '../../ui/glyphs';
import { Segments } from '../../ui/segments';
import { useToast } from '../../ui/toast';
import { AudienceChoice } from './audience-choice';
import { MediaBar } from './media-bar';
import { PollForm } from './poll-form';
import { QuizForm } from './quiz-form';
import { TextForm } from './text-form';

const KINDS = [
  { key: 'text', label: 'Text/Media' },
  { key: 'poll', label: 'Poll' },
  { key: 'quiz', label: 'Quiz' },
] as const;
const FORMS = { text: TextForm, poll: PollForm, quiz: QuizForm };

export const CreatePostScreen = observer(function CreatePostScreen({
  route,
  navigation,
}: ScreenProps<'CreatePost'>) {
  const { online, flags } = useApp();
  const { composer } = useAccount();
  const toast = useToast();
  const { run } = useCommand();
  const [isDiscarding, setDiscarding] = useState(false);
  const { kind } = composer.draft;
  const kinds = KINDS.filter(({ key }) => key !== 'quiz' || flags.quiz_posts_enabled);
  const isOffered = kinds.some(({ key }) => key === kind);
  const Form = FORMS[kind];

  useEffect(() => {
    if (!isOffered) composer.edit({ kind: 'text' });
  }, [isOffered, composer]);

  const groupId = route.params?.groupId;
  useEffect(() => {
    if (groupId === undefined) return undefined;
    composer.edit({ audience: 'group', groupId });
    // Otherwise the next post, begun elsewhere, would be meant for this group.
    return () => {
      if (!composer.hasContent) composer.discard();
    };
  }, [groupId, composer]);

  async function post() {
    const { draft } = composer;
    if (!(await composer.post())) return;
    toast('Posted.');
    if (!navigation.isFocused()) return;
    if (draft.audience === 'group' && draft.groupId === groupId) navigation.goBack();
    else navigation.popTo('Tabs', { screen: 'Feed' });
  }

  function close() {
    if (!composer.isPosting && composer.hasContent) toast('Your draft is kept.');
    navigation.goBack();
  }

  const problemBar = composer.problems.size > 0 && (
    <Footer>
      <FieldError message="To post, fix what is marked." />
    </Footer>
  );

  return (
    <Screen
      kind="modal"
      title="New post"
      onBack={close}
      offlineNote="You can post once you are back online. Your draft is kept."
      actions={
        <>
          {composer.hasContent && (
            <IconButton
              quiet
              glyph={Trash}
              label="Discard draft"
              disabled={composer.isPosting}
              onPress={() => setDiscarding(true)}
            />
          )}
          <Button
            compact
            label="Post"
            busy={composer.isPosting}
            disabled={!online || !composer.canPost}
            onPress={() => run(post)}
            style={styles.post}
          />
        </>
      }
      footer={kind === 'text' ? <MediaBar /> : problemBar}
    >
      <Segments segments={kinds} current={kind} onSelect={(key) => composer.edit({ kind: key })} />
      <ScrollBody key={kind}>
        <AudienceChoice />
        <Form />
      </ScrollBody>
      {isDiscarding && (
        <ConfirmSheet
          title="Discard this draft?"
          message="Everything that you wrote or added here will be deleted."
          confirmLabel="Discard"
          cancelLabel="Keep writing"
          onConfirm={() => {
            composer.discard();
            navigation.goBack();
          }}
          onClose={() => setDiscarding(false)}
        />
      )}
    </Screen>
  );
});

const styles = StyleSheet.create({ post: { minWidth: size.target * 1.5 } });
