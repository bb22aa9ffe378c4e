import { useState } from 'react';
import { Button, IconButton } from '../Button.js';
import { Stack } from '../Layout.js';
import { ErrorNotice } from '../Notice.js';
import { Confirm, ConfirmLeaving } from '../overlays/Confirm.js';
import { Footer, Page, Scroller, TopBar } from '../Page.js';

/**
 * The screen around a `useRecordForm` editor. `deletion` is `{ label }`, with a `title` and `text`
 * if it asks first. `leaving` replaces the usual question on the way out.
 */
export function FormPage({ title, editor, submitLabel, deletion, leaving, children }) {
  const [asking, setAsking] = useState(false);

  function remove() {
    setAsking(false);
    editor.remove();
  }

  return (
    <Page>
      <TopBar title={title}>
        {deletion && (
          <IconButton
            icon="trash-can-outline"
            tone="danger"
            label={deletion.label}
            onPress={deletion.title ? () => setAsking(true) : remove}
          />
        )}
      </TopBar>
      <Scroller>
        <Stack gap="gutter">{children}</Stack>
      </Scroller>
      <Footer>
        <ErrorNotice error={editor.error} />
        <Button label={submitLabel} busy={editor.busy} onPress={editor.submit} />
      </Footer>
      {asking && (
        <Confirm
          title={deletion.title}
          text={deletion.text}
          confirmLabel={deletion.label}
          onConfirm={remove}
          onCancel={() => setAsking(false)}
        />
      )}
      {leaving ?? <ConfirmLeaving guard={editor.guard} />}
    </Page>
  );
}
