import type { ReactNode } from 'react';
import { View } from 'react-native';
import { clockText, counted } from '@/core/text';
import type { StepOutline } from '@/services/steps';
import { Glyph, type GlyphName } from '../ui/Glyph';
import { useLook } from '../ui/look';
import { Words } from '../ui/Words';

function Fact({ icon, label }: { icon: GlyphName; label: string }): ReactNode {
    const { tw } = useLook();
    return (
        <View style={tw`shrink flex-row items-center gap-1`}>
            <Glyph name={icon} size={14} tone="muted" />
            <Words
                variant="meta"
                tone="muted"
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
                style={tw`shrink`}>
                {label}
            </Words>
        </View>
    );
}

/** A step's kind, with its clip's length and sound, and its number of tooltips. */
export function StepFacts({ step }: { step: StepOutline }): ReactNode {
    const { tw } = useLook();
    return (
        <View style={tw`flex-row items-center gap-3 pb-0.5`}>
            {step.type === 'image' ? (
                <Fact icon="image-outline" label="Image" />
            ) : (
                <>
                    <Fact
                        icon="videocam-outline"
                        label={`Video ${clockText(step.trimEndMs - step.trimStartMs, 1)}`}
                    />
                    <Fact
                        icon={step.muted ? 'volume-mute-outline' : 'volume-medium-outline'}
                        label={step.muted ? 'Muted' : 'Sound'}
                    />
                </>
            )}
            {step.tooltipCount > 0 && (
                <Fact icon="chatbox-outline" label={counted(step.tooltipCount, 'tooltip')} />
            )}
        </View>
    );
}
