import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { REPORT } from '../../config/constants';
import { RADII, SPACING } from '../../config/theme';
import { getCommentLength } from '../../domain/reportForm';
import { ThemedText } from '../common/ThemedText';
import { useTextInputProps } from '../common/useTextInputProps';

export function CommentField({ text, hasError, onChangeText, onFocusChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const inputProps = useTextInputProps(styles.input);
  return (
    <View
      style={[
        styles.field,
        { borderColor: hasError ? colors.error : colors.outline },
      ]}
    >
      {/* No `value` or `maxLength`: both interrupt Japanese IME composition on iOS. */}
      <TextInput
        {...inputProps}
        multiline
        aria-label={t('report.comment')}
        placeholder={t('report.commentPlaceholder')}
        onChangeText={onChangeText}
        onFocus={() => onFocusChange(true)}
        onBlur={() => onFocusChange(false)}
      />
      <ThemedText
        variant="small"
        color={hasError ? 'error' : 'onSurfaceVariant'}
        style={styles.counter}
      >
        {`${getCommentLength(text)}/${REPORT.MAX_COMMENT_LENGTH}`}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { borderWidth: 1, borderRadius: RADII.button },
  input: {
    minHeight: 92,
    maxHeight: 160,
    padding: SPACING.md,
    paddingTop: SPACING.md,
    textAlignVertical: 'top',
  },
  counter: {
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.sm,
    textAlign: 'right',
  },
});
