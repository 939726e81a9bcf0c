import { Audience, isBlank, LIMITS, NewPost } from '@coursemate/contract';
import { size } from '@coursemate/design';
import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useAccount, useApp } from '../../components/app-context';
import { useCommandForm } from '../../components/form/use-command-form';
import type { ScreenProps } from '../../components/routes';
import { Screen } from '../../components/screen';
import { AUDIENCES } from '../../components/wording';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { ChoiceGroup } from '../../ui/choice-group';
import { FieldError } from '../../ui/field-error';
import { Footer, ScrollBody } from '../../ui/frame';
import { Input } from '../../ui/input';
import { LengthCounter } from '../../ui/length-counter';
import { Notice } from '../../ui/notice';
import { Inline } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useToast } from '../../ui/toast';

export const CreatePostScreen = observer(function CreatePostScreen({
  navigation,
}: ScreenProps<'CreatePost'>) {
  const { online } = useApp();
  const { posts, drafts } = useAccount();
  const toast = useToast();
  const { form, control, submit, busy, failure } = useCommandForm({
    schema: NewPost,
    defaultValues: { type: 'text', text: '', audience: 'network', ...drafts.post.value },
    command: async (post) => {
      await posts.create(post);
      toast('Posted.');
      if (navigation.isFocused()) navigation.popTo('Tabs', { screen: 'Feed' });
    },
  });
  const text = useController({ control, name: 'text' });
  const audience = useController({ control, name: 'audience' }).field;

  useEffect(() => {
    const { unsubscribe } = form.watch((_, { name }) => name && drafts.post.set(form.getValues()));
    return unsubscribe;
  }, [form, drafts]);

  function close() {
    if (!busy && !isBlank(text.field.value)) toast('Your draft is kept.');
    navigation.goBack();
  }

  return (
    <Screen
      kind="modal"
      title="New post"
      onBack={close}
      offlineNote="You can post once you are back online. Your draft is kept."
      actions={
        <Button
          compact
          label="Post"
          busy={busy}
          disabled={!online || isBlank(text.field.value)}
          onPress={submit}
          style={styles.post}
        />
      }
      footer={
        <Footer>
          <FieldError message={text.fieldState.error?.message} />
          <Inline gap="sm" wrap style={styles.choices}>
            <ChoiceGroup chips hideLabel label="Who can see this post">
              {Audience.options.map((option) => (
                <Chip
                  key={option}
                  role="radio"
                  label={AUDIENCES[option].label}
                  glyph={AUDIENCES[option].glyph}
                  checked={option === audience.value}
                  onPress={() => audience.onChange(option)}
                />
              ))}
            </ChoiceGroup>
            <LengthCounter text={text.field.value} max={LIMITS.post.max} />
          </Inline>
          <Text variant="detail" color="textMuted">
            {AUDIENCES[audience.value].who}
          </Text>
        </Footer>
      }
    >
      {failure && online && <Notice danger>{failure.message}</Notice>}
      <ScrollBody>
        <Input
          multiline
          autoFocus
          aria-label="Your post"
          placeholder="Ask a question, or share what is happening on campus"
          value={text.field.value}
          onChangeText={text.field.onChange}
          readOnly={busy}
          scrollEnabled={false}
          style={styles.text}
        />
      </ScrollBody>
    </Screen>
  );
});

const styles = StyleSheet.create({
  post: { minWidth: size.target * 1.5 },
  text: { flexGrow: 1 },
  choices: { justifyContent: 'space-between' },
});
