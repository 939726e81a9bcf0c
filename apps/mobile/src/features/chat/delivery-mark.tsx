import type { MessageRow } from '../../stores/app';
import { Check, CircleAlert, Clock } from '../../ui/glyphs';
import { Icon } from '../../ui/icon';

const MARKS = {
  sending: { glyph: Clock, color: 'textMuted', label: 'Sending' },
  sent: { glyph: Check, color: 'action', label: 'Sent' },
  failed: { glyph: CircleAlert, color: 'danger', label: 'Not sent' },
} as const;

export function DeliveryMark({ row }: { row: MessageRow }) {
  return row.mine ? <Icon size="sm" {...MARKS[row.state]} /> : null;
}
