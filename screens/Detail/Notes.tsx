import { useEffect, useState } from "react";
import { View } from "react-native";
import Card from "@/components/Card";
import HighlightedText from "@/components/HighlightedText";
import Typography from "@/components/Typography";
import { runsIn } from "@/search/present/highlight";
import type { Range } from "@/search/text/ranges";

interface Props {
  text: string;
  stops: Range[];
  /** The index of the current stop, or -1. */
  current: number;
  /** Gets how far down the page that stop is. */
  onPlaced: (y: number) => void;
}

export default function Notes({ text, stops, current, onPlaced }: Props) {
  const [top, setTop] = useState<number | null>(null);
  const [lead, setLead] = useState<{ stop: number; height: number } | null>(null);
  useEffect(() => {
    if (top !== null && lead) onPlaced(top + lead.height);
  }, [top, lead, onPlaced]);

  return (
    <Card onLayout={({ nativeEvent }) => setTop(nativeEvent.layout.y)}>
      <View>
        <Typography selectable variant="notes">
          <HighlightedText runs={runsIn(text, stops)} current={stops.length > 1 ? current : undefined} />
        </Typography>
        {/* A phone cannot measure a word inside a text, so an unseen copy of what precedes it is measured. */}
        {current >= 0 && lead?.stop !== current && (
          <Typography
            key={current}
            aria-hidden
            onLayout={({ nativeEvent }) => setLead({ stop: current, height: nativeEvent.layout.height })}
            variant="notes"
            className="absolute inset-x-0 opacity-0"
          >
            {text.slice(0, stops[current].start)}.
          </Typography>
        )}
      </View>
    </Card>
  );
}
