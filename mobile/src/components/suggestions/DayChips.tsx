import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useWindowDimensions, View, type LayoutRectangle } from 'react-native';
import type { ScrollView } from 'react-native-gesture-handler';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import type { LocalDate } from '@/lib/buildingTime';

interface DayChipsProps {
  dates: LocalDate[];
  value: LocalDate;
  formatDate: (date: LocalDate) => string;
  onChange: (date: LocalDate) => void;
}

const trailingMargin = 20;

/** A row of `dates` that scrolls the chip of `value` into view. */
export function DayChips({ dates, value, formatDate, onChange }: DayChipsProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const { width: windowWidth } = useWindowDimensions();
  const [rightEdges, setRightEdges] = useState<Partial<Record<LocalDate, number>>>({});
  const scrollOffset = Math.max(0, (rightEdges[value] ?? 0) + trailingMargin - windowWidth);

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: scrollOffset, animated: false });
  }, [scrollOffset]);

  function storeRightEdge(date: LocalDate, { x, width }: LayoutRectangle): void {
    setRightEdges((edges) => ({ ...edges, [date]: x + width }));
  }

  return (
    <ChipRow scrollRef={scrollRef}>
      {dates.map((date) => (
        <View key={date} onLayout={({ nativeEvent }) => storeRightEdge(date, nativeEvent.layout)}>
          <Chip label={formatDate(date)} isSelected={date === value} onPress={() => onChange(date)} />
        </View>
      ))}
    </ChipRow>
  );
}
