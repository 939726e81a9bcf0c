import { size } from '@coursemate/design';
import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../components/app-context';
import { FieldError } from '../../ui/field-error';
import { Input } from '../../ui/input';
import { Attachment } from './attachment';
import { useField } from './use-field';

export const TextForm = observer(function TextForm() {
  const { composer } = useAccount();
  const { error, ...field } = useField('text');
  const { items } = composer.tray;
  const hasMedia = items.length > 0;
  return (
    <>
      <FieldError message={error} />
      <Input
        {...field}
        multiline
        autoFocus={!hasMedia}
        aria-label="Your post"
        placeholder={
          hasMedia ? 'Add a caption' : 'Ask a question, or share what is happening on campus'
        }
        value={composer.draft.text}
        onChangeText={(text) => composer.edit({ text })}
        scrollEnabled={false}
        style={hasMedia ? styles.caption : styles.page}
      />
      {items.map((upload, index) => (
        <Attachment key={upload.record.key} upload={upload} index={index} />
      ))}
    </>
  );
});

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  caption: { minHeight: size.control * 1.5 },
});
