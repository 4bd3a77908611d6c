import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useRef, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { ActionButton } from '../../components/common/ActionButton';
import { Banner } from '../../components/common/Banner';
import { FieldError } from '../../components/common/FieldError';
import { Icon } from '../../components/common/Icon';
import { IconTile } from '../../components/common/IconTile';
import { layoutStyles } from '../../components/common/layoutStyles';
import { Panel } from '../../components/common/Panel';
import { MutedText, ThemedText } from '../../components/common/ThemedText';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { CommentField } from '../../components/report/CommentField';
import { ReasonPicker } from '../../components/report/ReasonPicker';
import { reportFormSchema } from '../../domain/reportForm';
import { useSpotActions } from '../../hooks/useSpotActions';
import { useWasRecentlyReported } from '../../hooks/useWasRecentlyReported';
import { getEnglishName } from '../../utils/placeText';
import { joinParts } from '../../utils/text';
import { DiscardDialog } from './DiscardDialog';

export function ReportScreen({ navigation, route }) {
  const { spot } = route.params;
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const { submitReport } = useSpotActions();
  const wasRecentlyReported = useWasRecentlyReported(spot);
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(reportFormSchema),
    defaultValues: { reason: '', comment: '' },
    mode: 'onChange',
  });
  const { errors, isSubmitting, isSubmitSuccessful } = formState;
  const { field: reason } = useController({ control, name: 'reason' });
  const { field: comment } = useController({ control, name: 'comment' });
  const hasStartedSubmit = isSubmitting || isSubmitSuccessful;
  const submissionRef = useRef(null);
  const scrollRef = useRef(null);
  const [isCommentFocused, setIsCommentFocused] = useState(false);

  useEffect(() => {
    if (isSubmitSuccessful) {
      navigation.goBack();
    }
  }, [isSubmitSuccessful, navigation]);

  // A second tap can arrive before the button is disabled, and then awaits the first submission.
  function submitOnce(values) {
    submissionRef.current ??= submitReport(spot, values);
    return submissionRef.current;
  }

  const submitForm = () =>
    handleSubmit(
      submitOnce,
      fieldErrors => fieldErrors.reason && scrollRef.current.scrollTo({ y: 0 }),
    )();

  // The keyboard shrinks the scroll view, and an error message lengthens its content.
  const keepCommentVisible = () =>
    isCommentFocused && scrollRef.current.scrollToEnd();

  return (
    <ScreenLayout
      title={t('report.title')}
      onBack={navigation.goBack}
      footer={
        <ActionButton
          label={t('report.submit')}
          isBusy={hasStartedSubmit}
          onPress={submitForm}
        />
      }
    >
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        onLayout={keepCommentVisible}
        onContentSizeChange={keepCommentVisible}
        contentContainerStyle={layoutStyles.page}
      >
        <Panel style={layoutStyles.row}>
          <IconTile icon={spot.category} background="background" />
          <View style={layoutStyles.fill}>
            <ThemedText variant="label">{spot.name}</ThemedText>
            <MutedText>
              {joinParts([getEnglishName(spot, i18n.language), spot.address])}
            </MutedText>
          </View>
        </Panel>
        {wasRecentlyReported && (
          <Banner icon="info" message={t('report.oncePerDay')} />
        )}
        <ThemedText role="heading" variant="label">
          {t('report.question')}
        </ThemedText>
        {errors.reason && (
          <FieldError message={t(`report.errors.${errors.reason.message}`)} />
        )}
        <ReasonPicker value={reason.value} onChange={reason.onChange} />
        <ThemedText variant="label">
          {t('report.comment')} <MutedText>{t('report.optional')}</MutedText>
        </ThemedText>
        <CommentField
          text={comment.value}
          hasError={Boolean(errors.comment)}
          onChangeText={comment.onChange}
          onFocusChange={setIsCommentFocused}
        />
        {errors.comment && (
          <FieldError message={t(`report.errors.${errors.comment.message}`)} />
        )}
        <View style={layoutStyles.row}>
          <Icon name="shield" size={18} color={colors.onSurfaceVariant} />
          <MutedText style={layoutStyles.fill}>
            {t('report.anonymous')}
          </MutedText>
        </View>
      </ScrollView>
      <DiscardDialog
        hasUnsentText={comment.value.trim() !== '' && !hasStartedSubmit}
      />
    </ScreenLayout>
  );
}
