import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText.js';
import { Icon } from '../../components/Icon.js';
import { Inline } from '../../components/Layout.js';
import { TopBar } from '../../components/Page.js';
import { Tappable } from '../../components/Tappable.js';
import { ROUTES } from '../../constants/routes.js';
import { selectCity } from '../../store/catalogue.js';
import { selectCityWall } from '../../store/ranking.js';
import { selectOnline } from '../../store/session.js';
import { dayOf, timeOf, weekdayName } from '../../utils/clock.js';
import { dotted } from '../../utils/text.js';
import { MyThings } from './MyThings.js';

export function CityBar() {
  const navigation = useNavigation();
  const name = useSelector(selectCity)?.name ?? 'Cities';
  const wall = useSelector(selectCityWall);
  const online = useSelector(selectOnline);
  const status = dotted(
    wall && `${weekdayName(dayOf(wall)).slice(0, 3)} ${timeOf(wall)}`,
    online ? 'local time' : 'Offline',
  );

  const switcher = (
    <Tappable label={`${name}, ${status}. Change city`} onPress={() => navigation.navigate(ROUTES.cities)}>
      <Inline gap="xxs">
        <AppText
          variant={name.length > 12 ? 'section' : 'figure'}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.name}
        >
          {name}
        </AppText>
        <Icon name="chevron-down" size={22} tone="accent" />
      </Inline>
      <AppText variant="caption" tone="muted" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {status}
      </AppText>
    </Tappable>
  );

  return (
    <TopBar onBack={null} lead={switcher}>
      <MyThings />
    </TopBar>
  );
}

const styles = StyleSheet.create({ name: { flexShrink: 1 } });
