import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { CoveredGuide } from '@/services/guides';
import { StepThumbnail } from '../player/StepThumbnail';
import { Glyph } from '../ui/Glyph';
import { useLook } from '../ui/look';

/** The small picture at the start of a row. */
export function GuideCover({ step }: { step: CoveredGuide['cover'] }): ReactNode {
    const { tw } = useLook();
    return (
        <View
            aria-hidden
            style={tw`h-24 w-[62px] items-center justify-center overflow-hidden rounded-lg border border-line bg-fill`}>
            {step ? (
                <StepThumbnail step={step} style={tw`absolute inset-0`} />
            ) : (
                <Glyph name="images-outline" tone="muted" />
            )}
        </View>
    );
}
