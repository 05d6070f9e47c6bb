import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Calendar, LocaleConfig } from 'react-native-calendars';
import type { Language } from '../../../api/generated/api';
import { getCalendarNames } from '../../../i18n/dates';
import { useFormatters } from '../../../i18n/useFormatters';
import { useTheme } from '../../../theme/theme';
import { spacing } from '../../../theme/tokens';
import { getFontStyle } from '../../../theme/typography';
import { AppButton } from '../../ui/AppButton';
import { AppIcon } from '../../ui/AppIcon';
import { ModalSheet } from '../../ui/ModalSheet';
import { SurfaceCard } from '../../ui/SurfaceCard';

/** react-native-calendars reads its language from a global, and has no fallback. */
function setCalendarLanguage(language: Language): void {
  Object.assign(LocaleConfig, {
    locales: { [language]: getCalendarNames(language) },
    defaultLocale: language,
  });
}

interface CalendarSheetProps {
  date: string;
  today: string;
  onSelect: (date: string) => void;
  onClose: () => void;
}

export function CalendarSheet({ date, today, onSelect, onClose }: CalendarSheetProps): ReactNode {
  const { t } = useTranslation();
  const { colors, direction, isDark } = useTheme();
  const { language } = useFormatters();
  const regularFont = getFontStyle('body', direction === 'rtl').fontFamily;
  const boldFont = getFontStyle('bodyBold', direction === 'rtl').fontFamily;
  // The default day header is 32 wide, which cuts off Arabic and Urdu names.
  const dayHeader = {
    flex: 1,
    textAlign: 'center',
    fontFamily: regularFont,
    fontSize: 12,
    color: colors.textMuted,
  };
  const headerStyles = { 'stylesheet.calendar.header': { dayHeader } };
  setCalendarLanguage(language);

  function selectDate(selectedDate: string): void {
    onClose();
    onSelect(selectedDate);
  }

  return (
    <ModalSheet title={t('dashboard.chooseDate')} onClose={onClose}>
      <SurfaceCard style={styles.card}>
        <Calendar
          // The calendar reads its theme only when it mounts.
          key={`${language}-${isDark}`}
          initialDate={date}
          onDayPress={({ dateString }) => selectDate(dateString)}
          // The calendar's own "today" is the phone's, not Riyadh's.
          markedDates={{
            [today]: { marked: true },
            [date]: { selected: true },
          }}
          renderArrow={(side) => (
            <AppIcon
              name={side === 'left' ? 'chevron-back' : 'chevron-forward'}
              size={24}
              color="primary"
            />
          )}
          theme={{
            calendarBackground: colors.surface,
            dayTextColor: colors.text,
            todayTextColor: colors.text,
            monthTextColor: colors.text,

            textDisabledColor: colors.inputBorder,
            selectedDayBackgroundColor: colors.primary,
            selectedDayTextColor: colors.onPrimary,
            dotColor: colors.primary,
            selectedDotColor: colors.onPrimary,
            textDayFontFamily: regularFont,

            textMonthFontFamily: boldFont,
            ...headerStyles,
          }}
        />
      </SurfaceCard>
      <AppButton variant="secondary" label={t('common.today')} onPress={() => selectDate(today)} />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.gap } });
