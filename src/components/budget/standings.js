import { Badge } from '../Badge.js';

export const STANDINGS = {
  within: { label: 'Within limit', tone: 'accent', fill: 'accent', icon: 'check' },
  near: { label: 'Near limit', tone: 'warn', fill: 'amber', icon: 'alert-outline' },
  over: { label: 'Over limit', tone: 'danger', fill: 'danger', icon: 'alert-octagon-outline' },
};

export const StandingBadge = ({ standing }) => standing && <Badge {...STANDINGS[standing]} />;
