import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText.js';
import { Mark } from '../components/brand/Mark.js';
import { Skyline } from '../components/brand/Skyline.js';
import { Button } from '../components/Button.js';
import { Inline, Stack } from '../components/Layout.js';
import { Footer, Page } from '../components/Page.js';
import { Tile } from '../components/Tile.js';
import { SCORES } from '../constants/catalogue.js';
import { ROUTES } from '../constants/routes.js';
import { RADIUS, SPACE } from '../constants/scales.js';

export const WelcomeScreen = ({ navigation }) => (
  <Page>
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      <Inline gap="xs">
        <Mark size={30} />
        <AppText variant="figure" role="heading">
          Onefarer
        </AppText>
      </Inline>
      <View style={styles.picture}>
        <View style={StyleSheet.absoluteFill}>
          <Skyline />
        </View>
      </View>
      <Stack gap="xs">
        <AppText variant="question">Good places for one</AppText>
        <AppText tone="soft">Ranked by how well they fit you, with two scores that we never mix.</AppText>
      </Stack>
      {Object.entries(SCORES).map(([kind, { label, icon, question }]) => (
        <Inline key={kind} gap="md">
          <Tile icon={icon} hue={kind} size={40} />
          <Stack gap="none" fill>
            <AppText variant="title" tone={kind}>
              {label}
            </AppText>
            <AppText variant="meta" tone="soft">
              {question}
            </AppText>
          </Stack>
        </Inline>
      ))}
    </ScrollView>
    <Footer>
      <Button label="Continue as guest" onPress={() => navigation.navigate(ROUTES.quiz)} />
      <Inline stretch>
        <Button fill kind="secondary" label="Sign in" onPress={() => navigation.navigate(ROUTES.signIn)} />
        <Button
          fill
          kind="secondary"
          label="Create account"
          onPress={() => navigation.navigate(ROUTES.signIn, { mode: 'create' })}
        />
      </Inline>
    </Footer>
  </Page>
);

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.md + 2, padding: SPACE.gutter },
  picture: { flex: 1, minHeight: 120, borderRadius: RADIUS.sheet, overflow: 'hidden' },
});
