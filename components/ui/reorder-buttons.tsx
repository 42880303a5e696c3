import { IconButton } from "./button";

interface ReorderButtonsProps {
  name: string;
  index: number;
  count: number;
  onMove: (by: -1 | 1) => void;
}

/** Up and down, for one row of a list that the user puts in order. */
export function ReorderButtons({ name, index, count, onMove }: ReorderButtonsProps) {
  return (
    <>
      <IconButton
        icon="arrow-upward"
        tone="slate"
        label={`Move ${name} up`}
        disabled={index === 0}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon="arrow-downward"
        tone="slate"
        label={`Move ${name} down`}
        disabled={index === count - 1}
        onPress={() => onMove(1)}
      />
    </>
  );
}
