function download({ name, mimeType, text }) {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
}

export const sharing = { shareFile: async (file) => download(file) };

const stamp = (iso) => iso.replace(/[-:]|\.\d+/g, '');
const escaped = (text) => text.replace(/[\\;,]/g, '\\$&').replace(/\r?\n/g, '\\n');
const folded = (line) => line.match(/.{1,60}/gu).join('\r\n ');

export const calendar = {
  async add({ title, location, notes, startsAt, endsAt }) {
    const lines = [
      'BEGIN:VCALENDAR',
      'VERSION:2.0',
      'PRODID:-//Onefarer//EN',
      'BEGIN:VEVENT',
      `UID:${crypto.randomUUID()}`,
      `DTSTAMP:${stamp(new Date().toISOString())}`,
      `DTSTART:${stamp(startsAt)}`,
      `DTEND:${stamp(endsAt)}`,
      `SUMMARY:${escaped(title)}`,
      `LOCATION:${escaped(location)}`,
      `DESCRIPTION:${escaped(notes)}`,
      'END:VEVENT',
      'END:VCALENDAR',
    ];
    download({
      name: 'meetup.ics',
      mimeType: 'text/calendar',
      text: `${lines.map(folded).join('\r\n')}\r\n`,
    });
  },
};
