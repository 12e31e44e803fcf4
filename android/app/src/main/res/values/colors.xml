<resources>
    <color name="brand">#2B3A8F</color>
    <color name="accent">#2B3A8F</color>
    <color name="page">#F3F5FA</color>
</resources>
