import { observer } from 'mobx-react-lite';
import { TextField, type TextFieldProps } from '../../ui/text-field';
import { useField } from './use-field';

interface Paths {
  path: string;
  /** A value beside it that has no input of its own to take the focus. */
  alsoFor?: string;
}

export const DraftField = observer(function DraftField(props: TextFieldProps & Paths) {
  const { path, alsoFor, ...rest } = props;
  return <TextField {...useField(path, alsoFor)} {...rest} />;
});
