import { space } from '@coursemate/design';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../components/app-context';
import { Thumbnail } from '../../components/uploads/thumbnail';
import { UploadStatus } from '../../components/uploads/upload-status';
import { counted } from '../../components/wording';
import type { Upload } from '../../stores/app';
import { Button, IconButton } from '../../ui/button';
import { FieldError } from '../../ui/field-error';
import { RefreshCw, X } from '../../ui/glyphs';
import { Inline, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { DraftField } from './draft-field';

export const Attachment = observer(function Attachment(props: { upload: Upload; index: number }) {
  const { upload, index } = props;
  const { composer } = useAccount();
  const { kind, seconds, alt, failure } = upload.record;
  const [isDescribing, setDescribing] = useState(false);
  const hasFailed = upload.state === 'failed';
  const hasField = isDescribing || alt !== undefined;
  const name = kind === 'video' ? 'video' : `photo ${index + 1}`;

  return (
    <Stack gap="sm">
      <Inline gap="md">
        <Thumbnail upload={upload} />
        <Stack grow gap="xxs">
          {kind === 'video' && (
            <Text variant="label">
              {seconds ? `Video · ${counted(Math.ceil(seconds), 'second')}` : 'Video'}
            </Text>
          )}
          <UploadStatus upload={upload} name={name} />
          {hasFailed && (
            <Button
              kind="plain"
              compact
              glyph={RefreshCw}
              label="Retry"
              spokenLabel={`Retry ${name}`}
              onPress={() => upload.retry()}
              style={styles.link}
            />
          )}
          {kind === 'image' && !hasFailed && !hasField && (
            <Button
              kind="plain"
              compact
              label="Add description"
              spokenLabel={`Add description to ${name}`}
              onPress={() => setDescribing(true)}
              style={styles.link}
            />
          )}
        </Stack>
        <IconButton
          quiet
          glyph={X}
          label={`${hasFailed || upload.state === 'done' ? 'Remove' : 'Cancel'} ${name}`}
          disabled={composer.isPosting}
          onPress={() => composer.tray.remove(upload)}
        />
      </Inline>
      <FieldError message={failure} />
      {hasField && (
        <DraftField
          path={`altTexts.${index}`}
          label={`Description of ${name}`}
          hint="Read aloud to students who cannot see it."
          autoFocus={isDescribing}
          value={alt ?? ''}
          onChangeText={(typed) => upload.describe(typed)}
        />
      )}
    </Stack>
  );
});

const styles = StyleSheet.create({ link: { alignSelf: 'flex-start', marginLeft: -space.md } });
