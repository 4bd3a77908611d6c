import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/common/EmptyState';
import { FieldError } from '../../components/common/FieldError';
import { layoutStyles } from '../../components/common/layoutStyles';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { Skeleton } from '../../components/common/Skeleton';
import { MutedText } from '../../components/common/ThemedText';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { PlaceRow, RecentPlaceRow } from '../../components/search/PlaceRows';
import { SearchField } from '../../components/search/SearchField';
import { ROUTES } from '../../config/routes';
import { SPACING } from '../../config/theme';
import { parseAreaQuery } from '../../domain/areaQuery';
import { getPlaceKey } from '../../domain/places';
import { useArea } from '../../hooks/useArea';
import { usePlaceSearch } from '../../hooks/usePlaceSearch';

const MODES = ['name', 'postalCode'];
const ICON_BY_STATUS = {
  idle: 'station',
  notFound: 'searchOff',
  failed: 'offline',
};

export function AreaSearchScreen({ navigation }) {
  const { t } = useTranslation();
  const { recentPlaces, selectPlace } = useArea();
  const [{ mode, text, isSubmitted }, setInput] = useState({
    mode: 'name',
    text: '',
    isSubmitted: false,
  });
  const { query, error, isIncomplete } = parseAreaQuery(text, mode);
  const { status, places, retrySearch } = usePlaceSearch(query);
  const hasVisibleError = error !== null && (isSubmitted || !isIncomplete);
  const hasEmptyState =
    status === 'idle' ? recentPlaces.length === 0 : status in ICON_BY_STATUS;

  const showPlace = useCallback(
    place => {
      selectPlace(place);
      navigation.popTo(ROUTES.TABS, { screen: ROUTES.MAP });
    },
    [navigation, selectPlace],
  );

  // Submitting a query with one match, such as a postal code, needs no further choice.
  const submittedPlace =
    isSubmitted && status === 'found' && places.length === 1 ? places[0] : null;
  useEffect(() => {
    if (submittedPlace) {
      showPlace(submittedPlace);
    }
  }, [submittedPlace, showPlace]);

  function submitQuery() {
    setInput(input => ({ ...input, isSubmitted: true }));
    if (status === 'failed') {
      retrySearch();
    }
  }

  return (
    <ScreenLayout title={t('search.title')} onBack={navigation.goBack}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layoutStyles.page}
      >
        <SegmentedControl
          label={t('search.modeLabel')}
          options={MODES.map(value => ({
            value,
            label: t(`search.mode.${value}`),
          }))}
          value={mode}
          onChange={newMode =>
            setInput({ mode: newMode, text: '', isSubmitted: false })
          }
        />
        <SearchField
          mode={mode}
          text={text}
          hasError={hasVisibleError}
          isBusy={status === 'loading' && places.length > 0}
          onChangeText={newText =>
            setInput({ mode, text: newText, isSubmitted: false })
          }
          onSubmit={submitQuery}
        />
        {hasVisibleError && (
          <FieldError message={t(`search.errors.${error}`)} />
        )}
        <View style={styles.results}>
          {places.map(place => (
            <PlaceRow
              key={getPlaceKey(place)}
              place={place}
              onSelect={showPlace}
            />
          ))}
          {status === 'loading' && places.length === 0 && (
            <Skeleton label={t('search.searching')} rowCount={3} />
          )}
          {hasEmptyState && (
            <EmptyState
              icon={ICON_BY_STATUS[status]}
              title={t(`search.${status}.title`)}
              body={t(`search.${status}.body`)}
              action={
                status === 'failed' && {
                  label: t('common.retry'),
                  onPress: retrySearch,
                }
              }
            />
          )}
        </View>
        {recentPlaces.length > 0 && (
          <View>
            <MutedText role="heading" variant="captionBold">
              {t('search.recent')}
            </MutedText>
            {recentPlaces.map(place => (
              <RecentPlaceRow
                key={getPlaceKey(place)}
                place={place}
                onSelect={showPlace}
              />
            ))}
          </View>
        )}
      </ScrollView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  results: { marginTop: -SPACING.md, marginBottom: SPACING.md },
});
