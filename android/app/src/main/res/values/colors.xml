<resources>
    <color name="icon_background">#0672B0</color>
    <color name="primary">#0672B0</color>
    <color name="accent">#0672B0</color>
</resources>
