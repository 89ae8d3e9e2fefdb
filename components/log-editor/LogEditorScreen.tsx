import { createLogDraft, restoreLogDraft } from '@sumbi/models/logbook';
import { useState } from 'react';
import { readLogDraft } from '../../services/log-drafts';
import { useDeviceServices, useFormatter, useStores } from '../common';
import { DiveNotFound } from '../logbook';
import type { ScreenProps } from '../navigation';
import { loadFormSource } from './editor-sources';
import { LogForm } from './LogForm';

/** Loads the stored draft, or else the log or the defaults, once for each mount. */
function DraftLoader(props: ScreenProps<'LogEditor'> & { onRestart(): void }) {
  const stores = useStores();
  const { units } = useFormatter();
  const { createUuid } = useDeviceServices();
  const { params } = props.route;

  const [formProps] = useState(() => {
    const { ownerStorage } = stores.account.getState();
    const draft = ownerStorage && readLogDraft(ownerStorage, params);
    if (draft) {
      return { initialDraft: restoreLogDraft(draft, units), isRestored: true };
    }
    const source = loadFormSource(stores, params, createUuid);
    return (
      source && {
        initialDraft: createLogDraft(source, units),
        isRestored: false,
      }
    );
  });

  return formProps ? <LogForm {...props} {...formProps} /> : <DiveNotFound />;
}

export function LogEditorScreen(props: ScreenProps<'LogEditor'>) {
  const { units } = useFormatter();
  const [restartCount, setRestartCount] = useState(0);
  // A sync can change the units while the editor is open. Reloading the draft converts it.
  return (
    <DraftLoader
      key={`${units} ${restartCount}`}
      {...props}
      onRestart={() => setRestartCount(restartCount + 1)}
    />
  );
}
