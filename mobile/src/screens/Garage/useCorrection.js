import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components';

/**
 * Wraps a write that carries an odometer reading. If the reading doesn't fit the log, the owner is asked whether it is
 * a correction. Gives the answer, or null when they go back to check the figure.
 */
export function useCorrection(send) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return async (values) => {
    try {
      return await send(values);
    } catch (error) {
      if (error.code !== 'odometer_lower') throw error;
      const question = { ...t('garage.odometer.correction', { returnObjects: true }), message: error.message };
      return (await confirm({ ...question, icon: 'speedometer' }))
        ? send({ ...values, confirmCorrection: true })
        : null;
    }
  };
}
