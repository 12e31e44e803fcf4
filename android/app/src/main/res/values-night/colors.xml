<resources>
    <color name="accent">#AEBBFF</color>
</resources>
