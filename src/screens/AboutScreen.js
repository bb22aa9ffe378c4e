import { AppText } from '../components/AppText.js';
import { Mark } from '../components/brand/Mark.js';
import { Card, Section } from '../components/Card.js';
import { Inline, Stack } from '../components/Layout.js';
import { Page, Scroller, TopBar } from '../components/Page.js';
import { PolicyLinks } from '../components/PolicyLinks.js';
import { useServices } from '../hooks/useServices.js';

const TOPICS = {
  'How the match works': [
    'Every place gets a match from 0 to 100 for you: 30% your interests, 30% the company you want, 15% your categories, 15% your budget and 10% your pace. With Insider, an activity two levels from yours has its match halved.',
    'Tonight changes only how much company you want, and only until morning. Popularity, reviews and distance never move a place.',
  ],
  'Where the content comes from': [
    'Places, meetups and phrases were written by an AI model, which also gave the solo and social scores. Nothing is scraped and no outside rating is used. Unless a place says that it was confirmed, no person has checked it yet.',
    'Pins were compared with data from OpenStreetMap, Wikipedia and Wikivoyage contributors. City positions come from GeoNames. Emergency numbers were compared with UK and Australian government travel advice.',
  ],
  'What stays on this phone': [
    'Your position, Tonight and your filters are never stored or sent. As a guest, nothing that you write leaves this phone, except in its own backups.',
    'With an account, your profile, saved places, trips, expenses, journal and photos sync to it. No other user can read them. There are no adverts and no tracking.',
  ],
};

export function AboutScreen() {
  const { appVersion } = useServices();
  return (
    <Page>
      <TopBar title="About" />
      <Scroller>
        <Inline>
          <Mark size={52} />
          <Stack gap="none">
            <AppText variant="figure">Onefarer</AppText>
            <AppText variant="meta" tone="muted">{`Version ${appVersion()}`}</AppText>
          </Stack>
        </Inline>
        {Object.entries(TOPICS).map(([title, paragraphs]) => (
          <Section key={title} title={title}>
            <Card>
              {paragraphs.map((text) => (
                <AppText key={text} tone="soft">
                  {text}
                </AppText>
              ))}
            </Card>
          </Section>
        ))}
        <PolicyLinks />
      </Scroller>
    </Page>
  );
}
