import { Button, IconButton } from '../Button.js';
import { Stack } from '../Layout.js';
import { ErrorNotice } from '../Notice.js';
import { ConfirmLeaving } from '../overlays/Confirm.js';
import { Footer, Page, Scroller, TopBar } from '../Page.js';

/** The screen around a `useRecordForm` editor. `leaving` replaces the usual question on the way out. */
export const FormPage = ({ title, editor, submitLabel, deleteLabel, onDelete, leaving, children }) => (
  <Page>
    <TopBar title={title}>
      {onDelete && (
        <IconButton icon="trash-can-outline" tone="danger" label={deleteLabel} onPress={onDelete} />
      )}
    </TopBar>
    <Scroller>
      <Stack gap="gutter">{children}</Stack>
    </Scroller>
    <Footer>
      <ErrorNotice error={editor.error} />
      <Button label={submitLabel} busy={editor.busy} onPress={editor.submit} />
    </Footer>
    {leaving ?? <ConfirmLeaving guard={editor.guard} />}
  </Page>
);
