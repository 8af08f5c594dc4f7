import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import type { ReactElement } from 'react';

import { TextField, type TextFieldProps } from './TextField';

export function SearchField(props: TextFieldProps): ReactElement {
  return (
    <TextField
      isLabelHidden
      icon={MagnifyingGlassIcon}
      autoCorrect={false}
      returnKeyType="search"
      {...props}
    />
  );
}
