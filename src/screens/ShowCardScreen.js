import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '../components/AppText.js';
import { Button } from '../components/Button.js';
import { Footer, Page } from '../components/Page.js';
import { SPACE } from '../constants/scales.js';

/** A phrase or an address, large enough to hold up to someone. */
export function ShowCardScreen({ navigation, route }) {
  const { headline, detail, caption, language } = route.params;
  const fontSize = headline.length > 24 ? 34 : 44;
  return (
    <Page>
      <ScrollView tabIndex={0} contentContainerStyle={styles.card}>
        <AppText
          selectable
          centred
          role="heading"
          variant="display"
          lang={language}
          accessibilityLanguage={language}

          style={{ fontSize, lineHeight: fontSize * 1.5, letterSpacing: 0 }}
        >
          {headline}
        </AppText>
        {Boolean(detail) && (
          <AppText selectable centred variant="figure" tone="accent">
            {detail}
          </AppText>
        )}
        {Boolean(caption) && (
          <AppText centred tone="muted">
            {caption}
          </AppText>
        )}
      </ScrollView>
      <Footer>
        <Button kind="secondary" label="Done" onPress={navigation.goBack} />
      </Footer>
    </Page>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center', gap: SPACE.form, padding: SPACE.form },
});
