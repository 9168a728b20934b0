import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '../controls/IconButton';
import { useLabels } from '../theme/labels';
import { spacing } from '../theme/tokens';
import { TextInput, type TextInputProps } from './TextInput';

/** Shows label as the placeholder. */
export function SearchInput(props: TextInputProps): ReactNode {
  const labels = useLabels();

  return (
    <TextInput
      hideLabel
      role="searchbox"
      icon="magnify"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        props.value !== '' && (
          <View style={{ marginRight: -spacing.md }}>
            <IconButton
              icon="close-circle-outline"
              label={labels.clear}
              tone="secondary"
              onPress={() => props.onChange('')}
            />
          </View>
        )
      }
      {...props}
    />
  );
}
