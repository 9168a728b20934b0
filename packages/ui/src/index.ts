export { BarChart, type ChartBar } from './charts/BarChart';
export { Button, type Action, type ButtonProps } from './controls/Button';
export { Chip, ChipRow } from './controls/Chip';
export { IconButton } from './controls/IconButton';
export { Avatar } from './display/Avatar';
export { Badge, type BadgeProps } from './display/Badge';
export { BarListRow } from './display/BarListRow';
export { Figure, type FigureProps } from './display/Figure';
export { IconTile } from './display/IconTile';
export { KeyValueColumn, KeyValueRow } from './display/KeyValueRow';
export { ProgressBar } from './display/ProgressBar';
export { StatCard } from './display/StatCard';
export { StepIndicator, type Step } from './display/StepIndicator';
export { Banner, type BannerProps } from './feedback/Banner';
export { Skeleton } from './feedback/Skeleton';
export { StateMessage, type StateMessageProps } from './feedback/StateMessage';
export { showToast, Toaster } from './feedback/Toaster';
export { FieldErrors } from './forms/FieldErrors';
export { SetChangedSheetCountContext } from './forms/changedSheets';
export { FormSheet } from './forms/FormSheet';
export { getErrorMessage } from './forms/getErrorMessage';
export { submitForm } from './forms/submitForm';
export { useAppForm, withFieldGroup, withForm } from './forms/useAppForm';
export { CodeInput } from './inputs/CodeInput';
export { DateInput } from './inputs/DateInput';
export {
  DatePickerProvider,
  type DatePickerProps,
} from './inputs/DatePickerProvider';
export { InputError, InputFrame } from './inputs/InputFrame';
export { NumberInput, type NumberInputProps } from './inputs/NumberInput';
export { FormatNumberTextContext } from './inputs/numberText';
export { matchesSearch, type Option } from './inputs/options';
export { SearchInput } from './inputs/SearchInput';
export { SegmentedControl } from './inputs/SegmentedControl';
export { MultiSelect, Select } from './inputs/Select';
export { TextInput, type TextInputProps } from './inputs/TextInput';
export {
  useFocusOrder,
  type FocusOrder,
  type FocusProps,
} from './inputs/useFocusOrder';
export { Card, type CardProps } from './layout/Card';
export { Divider } from './layout/Divider';
export { Grid } from './layout/Grid';
export { Screen, type ScreenProps } from './layout/Screen';
export { ScreenHeader } from './layout/ScreenHeader';
export { ScrollArea } from './layout/ScrollArea';
export { SectionHeader } from './layout/SectionHeader';
export { Column, Row } from './layout/Stack';
export { SummaryLayout } from './layout/SummaryLayout';
export { TopBar } from './layout/TopBar';
export { CheckboxRow } from './lists/CheckboxRow';
export { List, type ListProps, type ListRef } from './lists/List';
export { DividedRows, ListGroup } from './lists/ListGroup';
export { ListRow, type ListRowProps } from './lists/ListRow';
export { SwitchRow } from './lists/SwitchRow';
export { TableHeader, TableRow, type TableColumn } from './lists/Table';
export { ConfirmDialog } from './overlays/ConfirmDialog';
export { MultiOptionPicker, OptionPicker } from './overlays/OptionPicker';
export { Overlay } from './overlays/Overlay';
export { Sheet, type SheetProps } from './overlays/Sheet';
export { useOpenSheet } from './overlays/SheetHost';
export { useWindowInsets } from './overlays/windowInsets';
export { Icon, type IconName } from './primitives/Icon';
export { Logo } from './primitives/Logo';
export { Text, type TextProps } from './primitives/Text';
export { Touchable } from './primitives/Touchable';
export type { Tone } from './theme/colors';
export { createStyles } from './theme/createStyles';
export { fontAssets } from './theme/fontAssets';
export type { UiLabels } from './theme/labels';
export { ThemeProvider, useTheme } from './theme/ThemeProvider';
export { themes, type ColorScheme, type Theme } from './theme/themes';
export { useGutters } from './theme/useGutters';
export { useWidthClass, type WidthClass } from './theme/useWidthClass';
