import { observer } from 'mobx-react-lite';
import { TextField, type TextFieldProps } from '../../ui/text-field';
import { useField } from './use-field';

export const DraftField = observer(function DraftField(props: TextFieldProps & { path: string }) {
  const { path, ...rest } = props;
  return <TextField {...useField(path)} {...rest} />;
});
