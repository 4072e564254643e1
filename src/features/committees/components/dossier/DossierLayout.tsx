import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useThemedStyles, type Theme } from '../../../../shared/theme';
import { ChipTabs, FormBody, Screen, SectionTitle } from '../../../../shared/ui';
import { useForceSync } from '../../../../sync';
import { useSectionScroll } from '../../hooks/useSectionScroll';
import { SECTION_KEYS, type SectionKey } from '../../model/sections';

// Keeps the visible content stationary when a live update resizes a section above it.
const SCROLL_ANCHOR = { minIndexForVisible: 0 };

interface DossierLayoutProps {
  topBar: ReactNode;
  /** Passed as elements, so that they do not render again when the current section changes. */
  sections: Record<SectionKey, ReactNode>;
  renderFooter(currentSection: SectionKey, scrollToSection: (key: SectionKey) => void): ReactNode;
}

export function DossierLayout({ topBar, sections, renderFooter }: DossierLayoutProps): ReactNode {
  const { t } = useTranslation('agendaItem');
  const styles = useThemedStyles(createStyles);
  const forceSync = useForceSync();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { currentSection, scrollHandlers, setSectionHeight, scrollToSection } =
    useSectionScroll(scrollViewRef);
  const [viewportHeight, setViewportHeight] = useState(0);
  const options = SECTION_KEYS.map((key) => ({ value: key, label: t(`sections.${key}`) }));

  return (
    <Screen topBar={topBar} footer={renderFooter(currentSection, scrollToSection)}>
      {/* Android drops presses on sticky headers, so the menu renders outside the ScrollView. */}
      <ChipTabs
        label={t('sectionMenu')}
        options={options}
        value={currentSection}
        onChange={scrollToSection}
      />
      <FormBody
        ref={scrollViewRef}
        {...scrollHandlers}
        onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
        onRefresh={forceSync}
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        contentContainerStyle={styles.content}
      >
        {options.map(({ value: key, label }) => (
          <View
            key={key}
            testID={`${key}-section`}
            onLayout={(event) => setSectionHeight(key, event.nativeEvent.layout.height)}
            // The last section fills the viewport, or its title could not reach the top.
            style={[styles.section, key === 'decision' && { minHeight: viewportHeight }]}
          >
            <SectionTitle variant="large" title={label} />
            {sections[key]}
          </View>
        ))}
      </FormBody>
    </Screen>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    content: { gap: 0, paddingTop: 0, paddingBottom: 0 },
    section: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  });
