import { useEffect, useState } from 'react';
import { watchAlertObstacle } from '@/services/alertPermission';

/** The name of what keeps alerts from this device: null when nothing does, and undefined until that is known. */
export function useAlertObstacle() {
  const [obstacle, setObstacle] = useState();
  useEffect(() => watchAlertObstacle(setObstacle), []);
  return obstacle;
}
