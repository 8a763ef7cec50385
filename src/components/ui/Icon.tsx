import FontAwesome6 from "@expo/vector-icons/FontAwesome6";

import { useColors, type ColorName } from "@/src/theme/theme";

type Props = {
  /** A Font Awesome 6 Free icon name. */
  name: string;
  size?: number;
  color?: ColorName;
};

/** A decorative icon, hidden from screen readers. */
export const Icon = ({ name, size = 18, color = "text" }: Props) => {
  const colors = useColors();
  return <FontAwesome6 aria-hidden solid name={name} size={size} color={colors[color]} />;
};
