import { NewResource } from '@coursemate/contract';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useApp } from '../../components/app-context';
import { TrayNotice } from '../../components/uploads/tray-notice';
import { UploadStatus } from '../../components/uploads/upload-status';
import { useCommand } from '../../components/use-command';
import type { GroupModel, Upload } from '../../stores/app';
import { Button, IconButton } from '../../ui/button';
import { FieldError } from '../../ui/field-error';
import { Footer } from '../../ui/frame';
import { FileUp, RefreshCw, X } from '../../ui/glyphs';
import { Inline, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';

type Files = GroupModel['files'];

/** Picks a file, and asks for its title while it goes up. */
export const ShareFile = observer(function ShareFile({ files }: { files: Files }) {
  const { tray, upload } = files;
  return (
    <Footer>
      <TrayNotice tray={tray} />
      {upload ? (
        <Sending files={files} upload={upload} />
      ) : (
        <Button
          kind="soft"
          glyph={FileUp}
          label="Add a file"
          busy={tray.isPicking}
          onPress={() => void tray.pick('documents')}
        />
      )}
    </Footer>
  );
});

const Sending = observer(function Sending({ files, upload }: { files: Files; upload: Upload }) {
  const { online } = useApp();
  const { busy, run } = useCommand();
  const [hasTried, setTried] = useState(false);
  const { state, record } = upload;
  const name = record.name ?? 'file';
  const title = NewResource.shape.title.safeParse(files.title);

  function share() {
    setTried(true);
    if (title.success) run(() => files.share(title.data));
  }

  return (
    <>
      <Inline gap="sm">
        <Stack grow gap="xxs">
          <Text variant="label" numberOfLines={1}>
            {name}
          </Text>
          <UploadStatus upload={upload} name={name} />
        </Stack>
        <IconButton
          quiet
          glyph={X}
          label="Cancel upload"
          disabled={busy}
          onPress={() => files.tray.remove(upload)}
        />
      </Inline>
      {state === 'failed' ? (
        <>
          <FieldError message={record.failure} />
          <Button
            kind="soft"
            glyph={RefreshCw}
            label="Retry upload"
            onPress={() => upload.retry()}
          />
        </>
      ) : (
        <>
          <TextField
            label="Title"
            value={files.title}
            error={hasTried ? title.error?.issues[0]?.message : undefined}
            onChangeText={(typed) => upload.describe(typed)}
          />
          <Button
            label="Share with group"
            busy={busy}
            disabled={!online || state !== 'done'}
            onPress={share}
          />
        </>
      )}
    </>
  );
});
