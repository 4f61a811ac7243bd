export { Avatar } from './basics/Avatar';
export { Badge, StatusChip } from './basics/Badge';
export { Icon, IconTile } from './basics/Icon';
export { Beside, Columns, Divider, Grid, Row, Stack, useIsTablet } from './basics/layout';
export { Text } from './basics/Text';
export { Titled } from './basics/Titled';
export { Touchable } from './basics/Touchable';
export { Button, IconButton } from './controls/Button';
export { Chip, ChipGroup } from './controls/Chip';
export { ChoiceGroup } from './controls/ChoiceCard';
export { ShowMore } from './controls/ShowMore';
export { Stars } from './controls/Stars';
export { Stepper } from './controls/Stepper';
export { Checkbox, Switch } from './controls/toggles';
export { Banner, ErrorBanner } from './feedback/Banner';
export { DialogProvider } from './feedback/DialogProvider';
export { useConfirm, useConfirmDiscard, useToast } from './feedback/overlays';
export { ReasonSheet } from './feedback/ReasonSheet';
export { Sheet } from './feedback/Sheet';
export { EmptyState, Loading, QueryState } from './feedback/states';
export { useOnline } from './feedback/useOnline';
export { useOpenLink } from './feedback/useOpenLink';
export { useUnloadGuard } from './feedback/useUnloadGuard';
export {
  FormCheckbox,
  FormChips,
  FormChoices,
  FormDateField,
  FormField,
  FormStepper,
  FormSwitch,
} from './fields/bound';
export { DateField } from './fields/DateField';
export { Field, SearchField } from './fields/Field';
export { Labelled } from './fields/Labelled';
export { CityMap } from './map/CityMap';
export { GradientHeader } from './screen/headers';
export { ListScreen, PagedList } from './screen/ListScreen';
export { Screen } from './screen/Screen';
export { TabBar } from './screen/TabBar';
export { Card, Section } from './surfaces/Card';
export { HeroCard } from './surfaces/Gradient';
export { AmountRow, Fact, ListRow } from './surfaces/rows';
export { Timeline } from './surfaces/Timeline';
export { PersonAvatar } from './uploads/PersonAvatar';
export { FormPhotoPicker } from './uploads/PhotoPicker';
export { UploadButtons } from './uploads/UploadButtons';
export { PhotoStrip, UploadedImage } from './uploads/UploadedImage';
