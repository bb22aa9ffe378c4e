import { Notice } from '../Notice.js';

export const NewTripNotice = ({ trip }) => (
  <Notice
    tone="accent"
    icon="bag-suitcase-outline"
    text={`Saving starts a trip called “${trip.name}”. You can change it afterwards.`}
  />
);
