import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useAccount, useApp } from '../../components/app-context';
import { Thumbnail } from '../../components/uploads/thumbnail';
import { TrayNotice } from '../../components/uploads/tray-notice';
import { UploadStatus } from '../../components/uploads/upload-status';
import { useCommand } from '../../components/use-command';
import { Avatar } from '../../components/avatar';
import { Button, IconButton } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { FieldError } from '../../ui/field-error';
import { Camera, RefreshCw, Trash, X } from '../../ui/glyphs';
import { Inline, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';

/** Apart from the form around it: a photo is saved as soon as it arrives. */
export const PhotoField = observer(function PhotoField() {
  const { online } = useApp();
  const { me, photo } = useAccount();
  const { tray, saving } = photo;
  const { busy, run } = useCommand();
  const [isRemoving, setRemoving] = useState(false);
  const [upload] = tray.items;
  const unsaved = upload?.state === 'done' && !saving.running ? saving.error : undefined;
  const failure = upload?.record.failure ?? unsaved;

  return (
    <Stack gap="sm">
      {upload ? (
        <Inline gap="md">
          <Thumbnail round upload={upload} />
          <Stack grow gap="xs">
            <Text variant="label">Your new photo</Text>
            {failure === undefined ? (
              <UploadStatus upload={upload} name="your photo" />
            ) : (
              <Button
                kind="soft"
                compact
                glyph={RefreshCw}
                label="Retry"
                spokenLabel="Retry photo"
                onPress={() => upload.retry()}
                style={{ alignSelf: 'flex-start' }}
              />
            )}
          </Stack>
          <IconButton
            quiet
            glyph={X}
            label="Cancel photo"
            disabled={saving.running}
            onPress={() => tray.remove(upload)}
          />
        </Inline>
      ) : (
        <Inline gap="md">
          <Avatar size="lg" person={{ ...me, displayName: me.displayName ?? '' }} />
          <Inline grow wrap gap="xs">
            <Button
              kind="soft"
              compact
              label={me.photoUrl ? 'Change' : 'Add a photo'}
              spokenLabel={me.photoUrl ? 'Change photo' : undefined}
              busy={tray.isPicking}
              disabled={!online}
              onPress={() => void tray.pick('gallery')}
            />
            <IconButton
              quiet
              glyph={Camera}
              label="Take a photo"
              disabled={!online}
              onPress={() => void tray.pick('camera')}
            />
            {me.photoUrl ? (
              <IconButton
                quiet
                glyph={Trash}
                label="Remove photo"
                busy={busy}
                disabled={!online}
                onPress={() => setRemoving(true)}
              />
            ) : null}
          </Inline>
        </Inline>
      )}
      <FieldError message={failure} />
      <TrayNotice tray={tray} />
      {isRemoving && (
        <ConfirmSheet
          title="Remove your photo?"
          message="Other students will see your initials."
          confirmLabel="Remove"
          onConfirm={() => run(() => photo.remove())}
          onClose={() => setRemoving(false)}
        />
      )}
    </Stack>
  );
});
