import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../components/AppText.js';
import { Card, Section } from '../components/Card.js';
import { EmergencyNumbers } from '../components/essentials/EmergencyNumbers.js';
import { PhraseRow } from '../components/essentials/PhraseRow.js';
import { Inline } from '../components/Layout.js';
import { Notice } from '../components/Notice.js';
import { Scroller } from '../components/Page.js';
import { RowGroup } from '../components/Rows.js';
import { CURRENCIES } from '../constants/currencies.js';
import { ROUTES } from '../constants/routes.js';
import { SPACE } from '../constants/scales.js';
import { useCityRefresh } from '../hooks/useCityRefresh.js';
import { useHandOff } from '../hooks/useHandOff.js';
import { usePullToRefresh } from '../hooks/usePullToRefresh.js';
import { selectCity, selectCityContent } from '../store/catalogue.js';
import { selectNow } from '../store/session.js';
import { describeClockGap, timeOf, wallClock } from '../utils/clock.js';

const Basic = ({ label, figure, note }) => (
  <Card accessible style={styles.basic}>
    <AppText variant="label" tone="muted">
      {label}
    </AppText>
    <AppText variant="figure">{figure}</AppText>
    <AppText variant="meta" tone="muted">
      {note}
    </AppText>
  </Card>
);

export function EssentialsScreen({ navigation }) {
  const { call } = useHandOff();
  const { timezone, currency } = useSelector(selectCity);
  const { emergency, phrases } = useSelector(selectCityContent);
  const now = useSelector(selectNow);
  const show = ({ local, romanised, english, language }) =>
    navigation.navigate(ROUTES.showCard, { headline: local, detail: romanised, caption: english, language });

  return (
    <Scroller underTabs refreshControl={usePullToRefresh(useCityRefresh())}>
      <Section title="In an emergency">
        {emergency.length ? (
          <EmergencyNumbers numbers={emergency} onCall={call} />
        ) : (
          <Notice text="No numbers are listed for this city. Ask where you are staying." />
        )}
      </Section>
      <Inline stretch>
        <Basic
          label="Local time"
          figure={timeOf(wallClock(timezone, now))}
          note={describeClockGap(timezone, now) ?? 'Same as your phone'}
        />
        {Boolean(currency) && <Basic label="Currency" figure={currency} note={CURRENCIES[currency]} />}
      </Inline>
      {phrases.length > 0 && (
        <Section title="Phrases">
          <RowGroup>
            {phrases.map((phrase) => (
              <PhraseRow key={phrase.id} phrase={phrase} onPress={() => show(phrase)} />
            ))}
          </RowGroup>
        </Section>
      )}
    </Scroller>
  );
}

const styles = StyleSheet.create({ basic: { flex: 1, gap: SPACE.xxs, padding: SPACE.md } });
