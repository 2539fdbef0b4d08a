import {
  colorsTuple,
  createTheme,
  type VariantColorResolverResult,
  type VariantColorsResolverInput,
} from '@mantine/core';
import { getColor } from './cssVariables';
import classes from './theme.module.css';

/** A component's `color` is one of the app's tones, such as `primary` or `error`. */
function resolveVariantColors({ color = 'primary', variant }: VariantColorsResolverInput): VariantColorResolverResult {
  // Mantine's own parts ask for colors such as `gray`, which fall back to the neutral tone.
  const tone = `var(--color-${color}, ${getColor('neutral')})`;
  const container = `var(--color-${color}Container, ${getColor('neutralContainer')})`;
  const border = '1px solid transparent';
  switch (variant) {
    case 'filled':
      return {
        background: tone,
        hover: `color-mix(in srgb, ${tone} 85%, ${getColor('onSurface')})`,
        color: getColor('onPrimary'),
        border,
      };
    case 'light':
      return { background: container, hover: `color-mix(in srgb, ${container} 60%, transparent)`, color: tone, border };
    default:
      return { background: 'transparent', hover: container, color: tone, border };
  }
}

export const theme = createTheme({
  colors: { primary: colorsTuple(getColor('primary')) },
  primaryColor: 'primary',
  variantColorResolver: resolveVariantColors,
  fontFamily: 'var(--font-text)',
  fontSizes: { xs: '0.8125rem', sm: '0.875rem', md: '1rem', lg: '1.0625rem', xl: '1.25rem' },
  headings: {
    fontFamily: 'var(--font-text)',
    fontWeight: '600',
    sizes: { h1: { fontSize: '1.25rem' }, h2: { fontSize: '1.0625rem' }, h3: { fontSize: '0.875rem' } },
  },
  radius: { md: '0.75rem', lg: '1rem', xl: '1.5rem' },
  defaultRadius: 'md',
  cursorType: 'pointer',
  respectReducedMotion: true,
  components: {
    Alert: {
      classNames: { message: classes.alertMessage, title: classes.semibold },
      defaultProps: { color: 'primary', p: 'sm' },
    },
    Button: { classNames: { root: classes.button }, defaultProps: { size: 'md' } },
    Checkbox: {
      classNames: { input: classes.checkbox },
      defaultProps: { radius: 6, iconColor: getColor('onPrimary') },
    },
    Input: { classNames: { input: classes.input } },
    InputWrapper: {
      classNames: { label: classes.inputLabel, error: classes.inputNote, description: classes.inputNote },
    },
    Kbd: { classNames: { root: classes.key } },
    Menu: { classNames: { dropdown: classes.dropdown, item: classes.option, divider: classes.divider } },
    Modal: {
      classNames: { title: classes.modalTitle, overlay: classes.overlay },
      defaultProps: { centered: true, radius: 'xl', padding: 'lg', withCloseButton: false },
    },
    // The header element would otherwise count as the page's banner.
    ModalHeader: { defaultProps: { role: 'presentation' } },
    Notification: { classNames: { root: classes.dropdown, description: classes.alertMessage } },
    SegmentedControl: {
      classNames: { root: classes.segments, indicator: classes.segmentIndicator, label: classes.segmentLabel },
      defaultProps: { withItemsBorders: false },
    },
    Select: {
      classNames: { dropdown: classes.dropdown, option: classes.option },
      defaultProps: { checkIconPosition: 'right' },
    },
    Skeleton: { classNames: { root: classes.skeleton } },
    Table: {
      classNames: { table: classes.table, th: classes.tableHeader },
      defaultProps: { borderColor: getColor('border'), verticalSpacing: 'sm', horizontalSpacing: 'md' },
    },
    Tooltip: { defaultProps: { openDelay: 300, events: { hover: true, focus: true, touch: false } } },
  },
});
