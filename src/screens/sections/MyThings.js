import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { IconButton } from '../../components/Button.js';
import { Sheet } from '../../components/overlays/Sheet.js';
import { Scroller } from '../../components/Page.js';
import { Row, RowGroup } from '../../components/Rows.js';
import { ROUTES } from '../../constants/routes.js';

const MORE = [
  { route: ROUTES.saved, title: 'Saved places', icon: 'bookmark-outline' },
  { route: ROUTES.plans, title: 'Plans', icon: 'compass-outline' },
  { route: ROUTES.settings, title: 'Settings', icon: 'cog-outline' },
];

/** The top bar's way to the user's own screens. */
export function MyThings() {
  const navigation = useNavigation();
  const [open, setOpen] = useState(false);

  function go(route) {
    setOpen(false);
    navigation.navigate(route);
  }

  return (
    <>
      <IconButton icon="wallet-outline" label="Budget" onPress={() => go(ROUTES.budget)} />
      <IconButton icon="notebook-outline" label="Journal" onPress={() => go(ROUTES.journal)} />
      <IconButton icon="menu" label="Menu" onPress={() => setOpen(true)} />
      {open && (
        <Sheet title="Menu" onClose={() => setOpen(false)}>
          <Scroller>
            <RowGroup>
              {MORE.map(({ route, ...row }) => (
                <Row key={route} {...row} onPress={() => go(route)} />
              ))}
            </RowGroup>
          </Scroller>
        </Sheet>
      )}
    </>
  );
}
