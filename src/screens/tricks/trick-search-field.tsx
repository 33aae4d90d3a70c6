import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TextInput } from '../../components/form/text-input';
import { SPACING } from '../../theme/dimensions';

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
    <View style={{ paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs }}>
      <TextInput
        {...inputProps}
        label="Search tricks"
        placeholder={placeholder}
        icon={Search}
        autoCorrect={false}
        clearButtonMode="always"
        returnKeyType="search"
      />
    </View>
  );
}
