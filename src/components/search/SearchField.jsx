import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, TextInput, View } from 'react-native';
import MaskInput from 'react-native-mask-input';
import { useTheme } from 'react-native-paper';
import { RADII, SPACING } from '../../config/theme';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { useTextInputProps } from '../common/useTextInputProps';

const POSTAL_CODE_MASK = [/\d/, /\d/, /\d/, '-', /\d/, /\d/, /\d/, /\d/];
const ANY_CHARACTER = /./;

/** Other text passes through unchanged, so that full-width digits work and a mistake stays visible. */
const getPostalCodeMask = (text = '') =>
  /^\d{0,3}-?\d{0,4}$/.test(text)
    ? POSTAL_CODE_MASK
    : Array(text.length).fill(ANY_CHARACTER);

export function SearchField({
  mode,
  text,
  hasError,
  isBusy,
  onChangeText,
  onSubmit,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const inputRef = useRef(null);
  const inputProps = {
    ...useTextInputProps(styles.input),
    'aria-label': t(`search.mode.${mode}`),
    placeholder: t(`search.placeholder.${mode}`),
    autoFocus: true,
    autoCapitalize: 'none',
    enterKeyHint: 'search',
    onSubmitEditing: onSubmit,
  };

  function clearText() {
    inputRef.current.clear();
    inputRef.current.focus();
    onChangeText('');
  }

  return (
    <View
      style={[
        styles.field,
        { borderColor: hasError ? colors.error : colors.primary },
      ]}
    >
      {isBusy ? (
        <ActivityIndicator
          aria-label={t('search.searching')}
          color={colors.primary}
        />
      ) : (
        <Icon name="search" color={colors.onSurface} />
      )}
      {mode === 'postalCode' ? (
        <MaskInput
          ref={inputRef}
          {...inputProps}
          keyboardType="number-pad"
          mask={getPostalCodeMask}
          value={text}
          onChangeText={maskedText => onChangeText(maskedText)}
        />
      ) : (
        // Uncontrolled, because `value` interrupts Japanese IME composition on iOS.
        <TextInput
          ref={inputRef}
          {...inputProps}
          autoCorrect={false}
          onChangeText={onChangeText}
        />
      )}
      {text !== '' && (
        <IconButton
          icon="close"
          label={t('search.clear')}
          color={colors.onSurface}
          onPress={clearText}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    borderWidth: 2,
    borderRadius: RADII.button,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 44,
    paddingHorizontal: SPACING.md,
    paddingVertical: 0,
  },
});
