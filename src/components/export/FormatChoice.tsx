import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FORMATS, obstacleTo } from '@/core/export/job';
import { mayExport, type ExportFormat } from '@/core/guide/limits';
import type { Step } from '@/core/guide/model';
import { usePlan } from '@/hooks/usePlan';
import { Glyph, type GlyphName } from '../ui/Glyph';
import { useLook } from '../ui/look';
import { Tap } from '../ui/Tap';
import { Words } from '../ui/Words';

export const FORMAT_ICONS: Record<ExportFormat, GlyphName> = {
    ppt: 'easel-outline',
    pdf: 'document-text-outline',
    gif: 'images-outline',
    video: 'videocam-outline',
};

interface Props {
    steps: readonly Step[];
    value: ExportFormat;
    onChange: (format: ExportFormat) => void;
}

export function FormatChoice({ steps, value, onChange }: Props): ReactNode {
    const { tw } = useLook();
    const plan = usePlan();
    return (
        <View role="radiogroup" aria-label="Format" style={tw`flex-row gap-2 px-4 pt-2`}>
            {(['ppt', 'pdf', 'gif', 'video'] as const).map((format) => {
                const chosen = format === value;
                const locked = !mayExport(plan, format);
                const tone = chosen ? 'accent' : 'ink';
                return (
                    <Tap
                        key={format}
                        role="radio"
                        aria-checked={chosen}
                        label={FORMATS[format].name}
                        accessibilityHint={locked ? 'Needs a subscription' : undefined}
                        disabled={obstacleTo(format, steps) !== null}
                        onPress={() => onChange(format)}
                        style={tw.style(
                            'flex-1 items-center gap-1.5 rounded-2xl border-2 py-4',
                            chosen ? 'border-accent' : 'border-fill bg-fill',
                        )}>
                        <Glyph name={FORMAT_ICONS[format]} size={28} tone={tone} />
                        <Words variant="label" tone={tone}>
                            {FORMATS[format].name}
                        </Words>
                        {locked && (
                            <View style={tw`absolute right-1.5 top-1.5`}>
                                <Glyph name="lock-closed" size={12} tone="muted" />
                            </View>
                        )}
                    </Tap>
                );
            })}
        </View>
    );
}
