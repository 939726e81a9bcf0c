import { PRODUCT_NAME } from '@coursemate/contract';
import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { openSettings } from '../../platform/open-settings';
import type { Tray } from '../../stores/app';
import { Notice } from '../../ui/notice';

/** Says why the last pick added nothing, or less than was chosen. */
export const TrayNotice = observer(function TrayNotice({ tray }: { tray: Tray }) {
  useEffect(() => () => tray.dismiss(), [tray]);
  if (tray.problem) return <Notice danger>{tray.problem}</Notice>;
  if (!tray.denied) return null;
  const need = tray.denied === 'gallery' ? 'open your photos' : 'use your camera';
  return (
    <Notice action={openSettings && { label: 'Open settings', onPress: openSettings }}>
      {`${PRODUCT_NAME} is not allowed to ${need}. Allow it in settings, then try again.`}
    </Notice>
  );
});
