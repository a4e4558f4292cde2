import { useNavigation } from '@react-navigation/native';

import { isConnectionError } from '../../domain/erpConnection';
import { getErrorCode } from '../../domain/errors';
import { useShowError } from '../useShowError';

/** Opens Connection for an authentication or rights error, unless that would interrupt work on another screen. */
export function useShowErpError(): (error: unknown) => void {
  const navigation = useNavigation();
  const showError = useShowError();
  return (error) => {
    const errorCode = getErrorCode(error);
    if (isConnectionError(errorCode) && navigation.isFocused()) navigation.navigate('ErpConnection', { errorCode });
    else showError(error);
  };
}
