<resources>
    <color name="primary">#0B4466</color>
    <color name="accent">#4CC0F5</color>
</resources>
