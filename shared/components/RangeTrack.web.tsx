import { TOUCH_TARGET } from '@/theme/measures';
import { useTones } from '@/theme/tones';
import type { RangeTrackProps } from './RangeTrack';
import { useThumb } from './useThumb';

/** The browser's own slider. The library's web one takes no keys, and draws an inverted slider the wrong way round. */
export function RangeTrack({
  label,
  value,
  valueText,
  range,
  onChange,
  onDrag,
  leftward,
  idle,
  disabled,
}: RangeTrackProps) {
  const tones = useTones();
  const thumb = useThumb(onDrag, onChange);
  const tint = idle || disabled ? tones.inkFaint : tones.vermilion;
  const filled = (100 * (value - range.min)) / (range.max - range.min || 1);
  const track = `linear-gradient(to ${leftward ? 'left' : 'right'}, ${tint} ${filled}%, ${tones.edge} 0)`;
  return (
    <>
      <style href="range-track" precedence="default">
        {THUMB_RULES}
      </style>
      <input
        type="range"
        className="range-track"
        aria-label={label}
        aria-valuetext={valueText}
        dir={leftward ? 'rtl' : 'ltr'}
        {...range}
        value={value}
        disabled={disabled}
        onChange={(event) => thumb.move(event.target.valueAsNumber)}
        onPointerDown={thumb.grab}
        onPointerUp={thumb.release}
        onPointerCancel={thumb.release}
        style={{ ...INPUT, color: tint, background: `${track} center / 100% 4px no-repeat` }}
      />
    </>
  );
}

const INPUT = { appearance: 'none', flex: '1 1 auto', minWidth: 0, height: TOUCH_TARGET, margin: 0 } as const;

const THUMB_RULES = ['-webkit-slider-thumb', '-moz-range-thumb']
  .map(
    (thumb) => `.range-track::${thumb} {
      appearance: none; width: 20px; height: 20px; border: 0; border-radius: 50%;
      color: inherit; background: currentColor;
    }`,
  )
  .join('');
