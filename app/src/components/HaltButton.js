import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';

/** Holds the Halt TX handler while armed or on air. */
export const HaltContext = createContext(/** @type {(() => void) | null} */ (null));

/** Halt TX, for the bars and for whatever covers them. It is there only while there is something to halt. @param {Partial<Parameters<typeof Button>[0]>} props */
export function HaltButton(props) {
  const { t } = useTranslation();
  const halt = useContext(HaltContext);
  return halt && <Button urgent kind="tx" label={t('txBar.halt')} onPress={halt} {...props} />;
}
