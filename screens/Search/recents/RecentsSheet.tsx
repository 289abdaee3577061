import Pin from "lucide-react-native/icons/pin";
import { useState } from "react";
import { ScrollView, View } from "react-native";
import Icon from "@/components/Icon";
import Notice from "@/components/Notice";
import Sheet from "@/components/Sheet";
import Touchable from "@/components/Touchable";
import Typography from "@/components/Typography";
import { pinRecent } from "@/hooks/useRecents";
import { filterKey } from "@/search/filter";
import { canPin, MOST_PINNED } from "@/search/recents/history";
import type { RecentFilter } from "@/search/recents/recent";
import { optionLook } from "../optionLook";
import { recentLabel } from "./recentLabel";

interface Props {
  recents: RecentFilter[];
  onApply: (recent: RecentFilter) => void;
  onClose: () => void;
}

/** Each recent filter in full, with its pin. The rows keep the order that it opened with. */
export default function RecentsSheet({ recents, onApply, onClose }: Props) {
  const [order] = useState(() => recents.map(filterKey));
  const rows = [...recents].sort((a, b) => order.indexOf(filterKey(a)) - order.indexOf(filterKey(b)));
  const [refused, setRefused] = useState(false);
  const pin = (recent: RecentFilter, pinned: boolean): void => {
    setRefused(pinned && !canPin(recents));
    pinRecent(recent, pinned);
  };

  return (
    <Sheet
      tall
      title="Recent filters"
      detail={`${recents.filter(({ pinned }) => pinned).length} of ${MOST_PINNED} pinned`}
      onClose={onClose}
    >
      <ScrollView contentContainerClassName="gap-2 px-4 pb-4">
        {rows.map((recent) => {
          const text = recentLabel(recent);
          const { pinned } = recent;
          return (
            <View key={filterKey(recent)} className="flex-row gap-2">
              <Touchable
                onPress={() => {
                  onApply(recent);
                  onClose();
                }}
                className="flex-1 justify-center rounded-2xl bg-white/10 px-4 py-3"
              >
                <Typography className="text-left">{text}</Typography>
              </Touchable>
              <Touchable
                role="checkbox"
                aria-checked={pinned}
                aria-label={`Pin ${text}`}
                onPress={() => pin(recent, !pinned)}
                className={`items-center justify-center rounded-2xl border px-3 ${optionLook(text, undefined, pinned).box}`}
              >
                <Icon icon={Pin} color={pinned ? "page" : "text"} size={20} />
              </Touchable>
            </View>
          );
        })}
      </ScrollView>
      {refused && (
        <View className="p-4">
          <Notice tone="info" title={`${MOST_PINNED} are pinned already. Unpin one first.`} />
        </View>
      )}
    </Sheet>
  );
}
