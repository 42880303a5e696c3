import { Text as NativeText, type TextProps } from "react-native";

import { cn } from "./cn";

const VARIANTS = {
  display: "text-[30px] leading-[36px] font-bold",
  title: "text-[22px] leading-[28px] font-bold",
  heading: "text-[17px] leading-[23px] font-bold",
  name: "text-[15px] leading-[21px] font-semibold",
  label: "text-[15px] leading-[21px] font-medium",
  body: "text-[14px] leading-[21px]",
  detail: "text-[13px] leading-[18px] text-muted",
  hint: "text-[12px] leading-[17px] text-muted",
  section: "text-[11px] leading-[16px] font-bold uppercase tracking-[0.8px] text-muted",
};

export function Text({ variant = "body", className, ...props }: TextProps & { variant?: keyof typeof VARIANTS }) {
  return <NativeText className={cn("font-sans text-ink", VARIANTS[variant], className)} {...props} />;
}
