import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { IconButton } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { Trash } from '../../ui/glyphs';
import { useApp } from '../app-context';
import { useCommand } from '../use-command';

interface DeleteButtonProps {
  noun: string;
  message: string;
  onDelete: () => Promise<void>;
}

export const DeleteButton = observer(function DeleteButton({
  noun,
  message,
  onDelete,
}: DeleteButtonProps) {
  const { online } = useApp();
  const { busy, run } = useCommand();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <IconButton
        quiet
        glyph={Trash}
        label={`Delete ${noun}`}
        busy={busy}
        disabled={!online}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          title={`Delete this ${noun}?`}
          message={message}
          confirmLabel="Delete"
          onConfirm={() => run(onDelete)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
});
