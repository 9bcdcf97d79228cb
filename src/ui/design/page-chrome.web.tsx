import { Toaster } from 'burnt/web';
import { useColors, useIsDark } from './theme';
import { radius } from './tokens';

export function PageChrome() {
  const colors = useColors();
  const scheme = useIsDark() ? 'dark' : 'light';
  const toastStyle = {
    background: colors.raised,
    color: colors.ink,
    borderColor: colors.hairline,
    borderRadius: radius.control,
    fontSize: 15,
  };
  return (
    <>
      <meta name="theme-color" content={colors.binding} />
      <style>{`
        html { color-scheme: ${scheme}; background: ${colors.desk}; caret-color: ${colors.pen}; }
        * { scrollbar-width: thin; scrollbar-color: ${colors.outline} transparent; }
        :focus-visible { outline: 2px solid ${colors.pen}; outline-offset: -2px; }
        textarea[aria-label='Note']:focus-visible { outline: none; }
        [role='navigation'] :focus-visible, nav :focus-visible { outline-color: currentColor; }
        [role='button'], [role='switch'], [role='checkbox'], [role='radio'], [role='menuitem'] {
          user-select: none;
        }
      `}</style>
      <Toaster theme={scheme} position="top-center" toastOptions={{ style: toastStyle }} />
    </>
  );
}
