import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';

import { TextInput } from '../../components/form/text-input';

type TrickSearchFieldProps = {
  value: string;
  onChangeText: (text: string) => void;
  placeholder?: string;
};

export function TrickSearchField({
  placeholder = 'Search tricks',
  ...inputProps
}: TrickSearchFieldProps): ReactNode {
  return (
    <TextInput
      {...inputProps}
      label="Search tricks"
      placeholder={placeholder}
      icon={Search}
      autoCorrect={false}
      clearButtonMode="always"
      returnKeyType="search"
    />
  );
}
