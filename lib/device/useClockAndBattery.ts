import { format } from 'date-fns/format';
import { getBatteryLevelAsync } from 'expo-battery';
import { useEffect, useState } from 'react';
import { everyMinute } from '@/lib/everyMinute';
import { useIsInForeground } from './useIsInForeground';

interface ClockAndBattery {
  /** As in "9:05". Null when switched off. */
  time: string | null;
  /** 0 to 100. Null when switched off, or when the device does not tell. */
  batteryPercent: number | null;
}

async function readBatteryPercent(): Promise<number | null> {
  const level = await getBatteryLevelAsync().catch(() => -1);
  return level >= 0 ? Math.round(level * 100) : null;
}

/** Both are read on the minute: Android's battery listener fires only at the low threshold. */
export function useClockAndBattery({
  clock,
  battery,
}: {
  clock: boolean;
  battery: boolean;
}): ClockAndBattery {
  const [now, setNow] = useState(Date.now);
  const [percent, setPercent] = useState<number | null>(null);
  const isWatching = useIsInForeground() && (clock || battery);

  useEffect(() => {
    if (!isWatching) return;
    return everyMinute(() => {
      setNow(Date.now());
      if (battery) void readBatteryPercent().then(setPercent);
    });
  }, [isWatching, battery]);

  return { time: clock ? format(now, 'H:mm') : null, batteryPercent: battery ? percent : null };
}
