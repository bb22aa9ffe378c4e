import { useServices } from '../hooks/useServices.js';
import { Row, RowGroup } from './Rows.js';

/** The privacy policy and terms, which the stores want linked inside the app. */
export function PolicyLinks() {
  const policies = useServices().links.policies();
  return (
    policies.length > 0 && (
      <RowGroup>
        {policies.map(({ title, open }) => (
          <Row key={title} icon="open-in-new" title={title} onPress={open} />
        ))}
      </RowGroup>
    )
  );
}
