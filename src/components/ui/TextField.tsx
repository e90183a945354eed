import { clsx } from 'clsx';
import { type ReactNode, useState } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { TextInput, type TextInputProps, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconLabel } from '@/components/ui/IconLabel';
import { colors, fontFamilies, typography } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

const MAX_FONT_SCALE = 2;
const LABEL_TOP = 9;
const INPUT_STYLE = {
  fontFamily: fontFamilies.regular,
  fontSize: 16,
  outlineWidth: 0,
  outlineStyle: 'solid',
} as const;

export interface TextFieldProps<Values extends FieldValues> extends TextInputProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  trailing?: ReactNode;
}

/** An outlined form field with its label inside and its error below. `maxLength` adds a counter. */
export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  trailing,
  onChangeText,
  ...inputProps
}: TextFieldProps<Values>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const idleBorder = isFocused ? 'border-primary' : 'border-outline';
  useAnnouncement(error?.message);

  return (
    <View className="gap-2">
      <View>
        <View className="flex-row items-center">
          {/* The input extends under the label, so that a tap anywhere in the outline focuses it. */}
          <TextInput
            ref={ref}
            aria-label={label}
            accessibilityHint={error?.message}
            value={value}
            onChangeText={(text) => {
              onChange(text);
              onChangeText?.(text);
            }}
            onFocus={() => setIsFocused(true)}
            onBlur={() => {
              setIsFocused(false);
              onBlur();
            }}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            cursorColor={colors.primary}
            placeholderTextColor={colors.textSecondary}
            textAlignVertical="top"
            style={[
              INPUT_STYLE,
              { paddingTop: LABEL_TOP + typography.caption.lineHeight * fontScale },
            ]}
            className={clsx(
              'min-w-0 flex-1 px-4 text-textPrimary',
              inputProps.multiline ? 'max-h-56 min-h-[76px] pb-0' : 'min-h-[58px] pb-2.5',
            )}
            {...inputProps}
          />
          {trailing}
        </View>
        {inputProps.maxLength !== undefined && (
          <AppText
            variant="caption"
            aria-label={`${value.length} of ${inputProps.maxLength} characters`}
            className="px-4 pb-2 text-right"
          >
            {`${value.length}/${inputProps.maxLength}`}
          </AppText>
        )}
        <View aria-hidden pointerEvents="none" className="absolute inset-0">
          <View
            className={clsx(
              'absolute inset-0 rounded-xl',
              isFocused ? 'border-2' : 'border',
              error ? 'border-danger' : idleBorder,
            )}
          />
          <AppText
            variant="caption"
            numberOfLines={1}
            className="px-4"
            style={{ marginTop: LABEL_TOP }}
          >
            {label}
          </AppText>
        </View>
      </View>
      {error?.message && <IconLabel icon="alert-circle" color="danger" label={error.message} />}
    </View>
  );
}
